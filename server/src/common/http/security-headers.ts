import helmet from 'helmet';

/** Created once: @fastify/helmet would parse these options again for every request. */
export const setSecurityHeaders = helmet({
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // pdf.js decodes scans in WebAssembly. This permits no eval of JavaScript.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web, expo-font and Mantine insert style elements.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // Documents are shown and read through blob URLs.
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});
