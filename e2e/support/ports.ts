/** Apart from the ports of `npm run dev`, so that both can run at once. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5273);
export const API_PORT = PREVIEW_PORT + 3000;
