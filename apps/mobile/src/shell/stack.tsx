import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '../components/routes';

export const Stack = createNativeStackNavigator<Routes>();
