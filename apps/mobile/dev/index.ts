import { NativeModules } from 'react-native';

import { createPhoneServices } from '../src/native/phone';
import { registerApp } from '../src/registerApp';
import { buildApiUrl } from './apiUrl';
import { createDevBilling } from './billing';

const sourceCode = NativeModules.SourceCode as { getConstants: () => { scriptURL: string } };

registerApp(
  createPhoneServices(buildApiUrl(sourceCode.getConstants().scriptURL), createDevBilling())
);
