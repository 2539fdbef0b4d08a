// The one module that is imported lazily. With two, Metro would move node-forge to a chunk that loads at startup.
export { createCertificateBundle } from './createCertificateBundle';
export { openCertificateBundle } from './openCertificateBundle';
