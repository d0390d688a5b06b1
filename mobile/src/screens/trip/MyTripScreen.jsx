import { Gate } from '../../components/shell/Gate';
import { TripOverview } from '../../components/trip/TripOverview';
import { useRole } from '../../hooks/useAccount';
import SignInScreen from '../signIn/SignInScreen';

export default function MyTripScreen() {
  if (useRole() === 'visitor') return <SignInScreen />;
  return (
    <Gate allow="traveller">
      <TripOverview />
    </Gate>
  );
}
