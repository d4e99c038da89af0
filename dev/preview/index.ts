import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../apps/mobile/src/App.tsx';

import { createBrowserServices } from './browserServices.ts';

// Browser tests share one bundle, and pass their own server and start time in the query.
const query = new URLSearchParams(location.search);
const apiUrl = query.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');

const startTime = query.get('now');
const clockOffsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;

const services = createBrowserServices({ apiUrl, clockOffsetMs });

registerRootComponent(() => createElement(App, { services }));
