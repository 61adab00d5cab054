import '@expo/metro-runtime';
import { DEFAULT_LANGUAGE } from '@wayfellow/core/languages';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { runBackgroundSync } from '@/background/runBackgroundSync';
import { createClient } from '@/client/createClient';
import { catalog } from '@/locales/en';
import { activateLocale } from '@/locales/setUpTranslations';
import { Root } from '@/Root';
import { showErrorToast } from '@/store/toastStore';
import { createDevServices } from './phone/createDevServices';
import { backgroundSyncCountState } from './phone/devBackgroundSync';
import { interceptImageRequests } from './phone/devNetwork';
import { Workbench } from './workbench/Workbench';

import './phone/preview.css';

const MIN_WORKBENCH_WIDTH = 820;

// The workbench loads this same entry in a phone-sized frame, which takes the second branch.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  activateLocale({ language: DEFAULT_LANGUAGE, formatTag: navigator.language }, catalog);
  registerRootComponent(Workbench);
} else {
  interceptImageRequests();
  const services = createDevServices();
  const client = createClient(services);
  backgroundSyncCountState.subscribe(() =>
    runBackgroundSync({ services, client }).catch(showErrorToast),
  );
  registerRootComponent(() => createElement(Root, { services, client }));
}
