import { useSelector } from 'react-redux';

import { selectOnline } from '../store/connection/slice';

export const useOnline = () => useSelector(selectOnline);
