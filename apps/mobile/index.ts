import { createPhoneServices } from './src/native/phone';
import { createPhoneBilling } from './src/native/phone/billing';
import { registerApp } from './src/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the release bundle is built');

registerApp(createPhoneServices(apiUrl, createPhoneBilling()));
