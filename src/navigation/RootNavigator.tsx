import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactElement} from 'react';
import {SubscriptionMonitor} from '../components/account/SubscriptionMonitor';
import {DialogHost} from '../components/shared';
import {useSession} from '../hooks/useSession';
import {AdjustCenteringScreen} from '../screens/adjust-centering/AdjustCenteringScreen';
import {DeleteAccountScreen} from '../screens/account/DeleteAccountScreen';
import {LegalScreen} from '../screens/account/LegalScreen';
import {AnalyzingScreen} from '../screens/analyzing/AnalyzingScreen';
import {BatchCaptureScreen} from '../screens/batch/BatchCaptureScreen';
import {BatchReviewScreen} from '../screens/batch/BatchReviewScreen';
import {CaptureScreen} from '../screens/capture/CaptureScreen';
import {CardDetailScreen} from '../screens/card-detail/CardDetailScreen';
import {EditIdentificationScreen} from '../screens/edit-identification/EditIdentificationScreen';
import {PaywallScreen} from '../screens/paywall/PaywallScreen';
import {PortfolioScreen} from '../screens/portfolio/PortfolioScreen';
import {ImportScreen} from '../screens/import/ImportScreen';
import {ResultScreen} from '../screens/result/ResultScreen';
import {AccountSignInScreen} from '../screens/sign-in/AccountSignInScreen';
import {PasswordResetScreen} from '../screens/sign-in/PasswordResetScreen';
import {SignInScreen} from '../screens/sign-in/SignInScreen';
import {SupportScreen} from '../screens/support/SupportScreen';
import {ViewerScreen} from '../screens/viewer/ViewerScreen';
import {createNavigationTheme, useAppTheme} from '../theme';
import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const {user} = useSession();
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      {/* Dialogs render in this host, where the data and navigation contexts are available. */}
      <DialogHost>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {user ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Capture" component={CaptureScreen} />
              <Stack.Screen name="Analyzing" component={AnalyzingScreen} />
              <Stack.Screen name="Result" component={ResultScreen} />
              <Stack.Screen
                name="BatchCapture"
                component={BatchCaptureScreen}
              />
              <Stack.Screen name="BatchReview" component={BatchReviewScreen} />
              <Stack.Screen name="CardDetail" component={CardDetailScreen} />
              <Stack.Screen name="Portfolio" component={PortfolioScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen
                name="EditIdentification"
                component={EditIdentificationScreen}
              />
              {/* The swipe-back gesture would compete with dragging on these two screens. */}
              <Stack.Screen
                name="AdjustCentering"
                component={AdjustCenteringScreen}
                options={{gestureEnabled: false}}
              />
              <Stack.Screen
                name="Viewer"
                component={ViewerScreen}
                options={{animation: 'fade', gestureEnabled: false}}
              />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="Support" component={SupportScreen} />
              <Stack.Screen name="Legal" component={LegalScreen} />
              <Stack.Screen
                name="AccountSignIn"
                component={AccountSignInScreen}
              />
              <Stack.Screen
                name="DeleteAccount"
                component={DeleteAccountScreen}
              />
            </>
          ) : (
            <Stack.Screen name="SignIn" component={SignInScreen} />
          )}
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </Stack.Navigator>
        {user && <SubscriptionMonitor />}
      </DialogHost>
    </NavigationContainer>
  );
}
