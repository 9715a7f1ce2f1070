import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { ModalProvider } from '../components/ui/ModalProvider';
import { selectIsManager } from '../redux/sessionSlice';
import { renderScreenLayout } from './ScreenStoreProvider';
import { TabNavigator } from './TabNavigator';
import { SIGNED_OUT_ROUTES, STACK_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const TABS_ROUTE = { name: 'Tabs', component: TabNavigator };
// Not `presentation: 'modal'`: on iOS a native modal covers the app's sheets, dialogs and toasts.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
};

/** `overlay` renders above the screens, and below their sheets and dialogs. */
export function RootNavigator({ isSignedIn, overlay }) {
  const isManager = useSelector(selectIsManager);
  const modalOptions = useReducedMotion() ? { ...MODAL_OPTIONS, animation: 'fade' } : MODAL_OPTIONS;
  const routes = isSignedIn
    ? [TABS_ROUTE, ...STACK_ROUTES.filter((route) => isManager || !route.isManagerOnly)]
    : SIGNED_OUT_ROUTES;

  // The key unmounts a session's sheets and dialogs in the same render as its screens.
  const renderLayout = ({ children }) => (
    <ModalProvider key={String(isSignedIn)}>
      {children}
      {overlay}
    </ModalProvider>
  );

  return (
    <Stack.Navigator
      layout={renderLayout}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {routes.map(({ name, component, isModal }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={isModal ? modalOptions : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
