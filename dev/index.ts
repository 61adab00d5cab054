import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createClient } from '@/client/createClient';
import { Root } from '@/Root';
import { createDevServices } from './phone/createDevServices';
import { interceptImageRequests } from './phone/devNetwork';
import { Workbench } from './workbench/Workbench';

const MIN_WORKBENCH_WIDTH = 820;

// The workbench loads this same entry in a phone-sized frame, which takes the second branch.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  registerRootComponent(Workbench);
} else {
  interceptImageRequests();
  const services = createDevServices();
  const client = createClient(services);
  registerRootComponent(() => createElement(Root, { services, client }));
}
