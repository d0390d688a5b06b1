const deadline = (icon) => ({ icon, tone: 'warning' });
const travel = (icon) => ({ icon, tone: 'navy' });
const leisure = (icon) => ({ icon, tone: 'good' });

export const MOMENT_LOOKS = {
  balance: deadline('credit-card-outline'),
  taxFree: deadline('shopping-outline'),
  seats: deadline('seat-passenger'),
  excursionRefund: deadline('cash-refund'),
  flight: travel('airplane'),
  transfer: travel('bus'),
  embarkation: travel('ferry'),
  checkIn: travel('login'),
  checkOut: travel('logout'),
  excursion: leisure('sail-boat'),
  activity: leisure('star'),
};
