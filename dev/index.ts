import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createClient } from '@/client/createClient';
import { Root } from '@/Root';
import { createDevServices } from './phone/createDevServices';

const services = createDevServices();
const client = createClient(services);

registerRootComponent(() => createElement(Root, { services, client }));
