import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { apiUrl, hasMapsKey } = Constants.expoConfig.extra;

if (!apiUrl) throw new Error('This build has no API_URL. See mobile/.env.example.');

export const API_URL = apiUrl.replace(/\/$/, '');
export const HAS_MAPS_KEY = hasMapsKey[Platform.OS];
