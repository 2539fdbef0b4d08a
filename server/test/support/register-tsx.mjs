// Lets the PDF process and its thread load TypeScript source. They inherit Vitest's arguments but not its environment.
if (!process.env.VITEST) {
  const { register } = await import('tsx/esm/api');
  register();
}
