// Expo transpiles only this file; the hook lets it import another TypeScript file.
import 'tsx/cjs';
import { createAppConfig } from '../app/app.config';

export default createAppConfig('../app/assets');
