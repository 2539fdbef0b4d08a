export const DEV_PORTS = {
  api: Number(process.env.API_PORT ?? 3000),
  fakeServer: Number(process.env.FAKE_SERVER_PORT ?? 3100),
  console: Number(process.env.CONSOLE_PORT ?? 5173),
  expo: Number(process.env.EXPO_PORT ?? 8081),
};
