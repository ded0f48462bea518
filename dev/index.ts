// This import comes first: it removes the preview's parameters from the URL before the router reads it.
import { previewOptions } from './preview/preview-options';
import '@expo/metro-runtime';
import { registerApp } from '../src/register-app';
import { createPreview } from './preview/create-preview';
import { simulateDynamicType } from './preview/dynamic-type';

simulateDynamicType(previewOptions.fontScale);
const { services, presentation } = createPreview(previewOptions);
registerApp(services, presentation);
