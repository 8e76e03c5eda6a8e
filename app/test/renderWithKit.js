import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '../src/components/ToastHost';
import { DialogProvider } from '../src/context/DialogContext';
import { ServicesProvider } from '../src/context/ServicesContext';
import { SettingsProvider } from '../src/context/SettingsContext';
import { createI18n } from '../src/locales/createI18n';

/** Returns the providers that the UI kit needs, as a `wrapper` for `render` or `renderHook`. */
export function createKitWrapper({ language = 'en', settings = null, services = {} } = {}) {
  const i18n = createI18n(language);
  return function KitProviders({ children }) {
    return (
      <GestureHandlerRootView>
        <I18nextProvider i18n={i18n}>
          <ServicesProvider services={services}>
            <SettingsProvider settings={settings}>
              <DialogProvider>
                <ToastHost>{children}</ToastHost>
              </DialogProvider>
            </SettingsProvider>
          </ServicesProvider>
        </I18nextProvider>
      </GestureHandlerRootView>
    );
  };
}

/** Renders a component without the app's store, session or navigator. */
export function renderWithKit(element, options) {
  return render(element, { wrapper: createKitWrapper(options) });
}
