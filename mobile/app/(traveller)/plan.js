export { default } from '../../src/screens/plan/DayPlanScreen';
