import axios from 'axios';
import { fetch } from 'expo/fetch';

import { createAxiosHttpClient } from './axiosHttpClient';
import type { HttpClient } from './types';

// React Native's XMLHttpRequest follows every redirect, and a 307 would resend the API key to another host.
// expo/fetch can refuse. The options are passed here because React Native's Request class drops them.
export const expoHttpClient: HttpClient = createAxiosHttpClient(
  axios.create({
    adapter: 'fetch',
    env: { fetch: (request) => fetch(request, { redirect: 'manual', credentials: 'omit' }) },
  }),
);
