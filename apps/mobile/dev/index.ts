import { NativeModules } from 'react-native';

import { createPhoneServices } from '../src/native/phone';
import { registerApp } from '../src/registerApp';
import { buildApiUrl } from './apiUrl';
import { createDevBilling } from './billing';
import { phoneStoreHost } from './billing/phoneStoreHost';

const sourceCode = NativeModules.SourceCode as { getConstants: () => { scriptURL: string } };
const apiUrl = buildApiUrl(sourceCode.getConstants().scriptURL);

registerApp(createPhoneServices(apiUrl, createDevBilling(apiUrl, phoneStoreHost)));
