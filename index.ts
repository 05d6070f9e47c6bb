import { createDeviceServices } from './src/adapters/deviceServices';
import { requireHttpsUrl } from './src/api/apiUrl';
import { registerApp } from './src/registerApp';

registerApp(createDeviceServices(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL)));
