import { serve } from './serve.mjs';
import { buildWeb, fail, installPackages } from './setup.mjs';

installPackages();
buildWeb();
const port = Number(process.env.PORT ?? 8080);
const { address } = await serve(port).catch((error) =>
  fail(`Cannot listen on port ${port} (${error.code}). Set PORT to another.`),
);
console.log(`Subscription Tracker is running at ${address}`);
