import { registerRootComponent } from 'expo';
import { createApp } from '@/app/_layout';
import { createDevice } from '@/services/device';

registerRootComponent(createApp(createDevice({ apiUrl: process.env.EXPO_PUBLIC_API_URL })));
