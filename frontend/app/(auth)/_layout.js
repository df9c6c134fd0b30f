import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import Navigation, { addressesOf } from '@/components/navigation/Navigation';
import { useToast } from '@/contexts/FeedbackContext';
import { t } from '@/locales';
import EnterCodeScreen from './enter-code';
import RequestAccessScreen from './request-access';
import SignInScreen from './sign-in';
import StandingScreen from './standing';

const Stack = createNativeStackNavigator();

const SCREENS = {
  'sign-in': SignInScreen,
  'enter-code': EnterCodeScreen,
  'request-access': RequestAccessScreen,
  pending: StandingScreen,
  rejected: StandingScreen,
  suspended: StandingScreen,
};

const ADDRESSES = addressesOf(
  'sign-in',
  Object.fromEntries(Object.keys(SCREENS).map((name) => [name, name])),
);

/** `standing` names the screen that says why a session has just ended. */
export default function AuthLayout({ standing, isSessionRefused }) {
  const toast = useToast();
  useEffect(() => {
    if (isSessionRefused && !standing)
      toast(t('This device was signed out, or your access has ended.'), { tone: 'red' });
  }, [isSessionRefused, standing, toast]);

  const initialState = standing && { routes: [{ name: 'sign-in' }, { name: standing }] };
  return (
    <Navigation addresses={ADDRESSES} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </Navigation>
  );
}
