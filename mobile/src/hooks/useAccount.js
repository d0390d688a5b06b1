import { useSelector } from 'react-redux';

import { selectAccount } from '../store/accounts/slice';

export const useAccount = () => useSelector(selectAccount);

export const useRole = () => useAccount()?.role ?? 'visitor';
