import { Redirect } from 'expo-router';

import { useRole } from '../../hooks/useAccount';
import { TABS } from './tabs';

export function Home() {
  return <Redirect href={`/${TABS[useRole()][0].name}`} />;
}
