/** Starts the API, the worker, Metro and the preview. `--live` uses the real feeds. */
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';

import {concurrently} from 'concurrently';

const PYTHON = '.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements.txt';

const PORTS = {api: 8000, metro: 8081, preview: 5173};
const host = process.env.DEV_HOST ?? '127.0.0.1';
const apiUrl = `http://${host}:${PORTS.api}`;

const SAMPLE_MODE = {
  apiModule: 'dev.api',
  workerCommand: `dev.worker --api-url ${apiUrl}`,
  environment: {DATABASE_URL: 'postgresql:///troyline_dev'},
  notice:
    'Prices, news and odds are SAMPLE DATA. For real feeds: npm run dev:live',
};

const LIVE_MODE = {
  apiModule: 'troyline.main',
  workerCommand: 'troyline.worker',
  environment: {
    DATABASE_URL: 'postgresql:///troyline',
    FEEDS_FILE: 'feeds.toml',
  },
  notice: 'Data comes from the live feeds. The first start backfills history.',
};

const mode = process.argv.includes('--live') ? LIVE_MODE : SAMPLE_MODE;
const server = {cwd: 'server', env: {...mode.environment, ...process.env}};

function hasServerPackages(): boolean {
  return (
    existsSync(`server/${PYTHON}`) &&
    spawnSync(PYTHON, ['-c', 'import fastapi'], server).status === 0
  );
}

if (!hasServerPackages()) {
  console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  process.exit(1);
}

// On failure, this command prints one line that names the fix.
const preparation = spawnSync(PYTHON, ['-m', 'dev.prepare_database'], {
  ...server,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
  Preview  http://127.0.0.1:${PORTS.preview}  (add ?entitlement=premium to unlock)
  API      ${apiUrl}
  Metro    http://${host}:${PORTS.metro}  (then: npm run ios, or npm run android)

  ${mode.notice}
  Ctrl-C stops everything.
`);

const {result} = concurrently(
  [
    {
      name: 'api',
      command: `${PYTHON} -m ${mode.apiModule} --host ${host} --port ${PORTS.api}`,
      ...server,
    },
    {name: 'worker', command: `${PYTHON} -m ${mode.workerCommand}`, ...server},
    {
      name: 'metro',
      command: `react-native start --host ${host} --port ${PORTS.metro} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mts --port ${PORTS.preview} --clearScreen false`,
      env: {API_URL: apiUrl},
    },
  ],
  {
    prefix: 'name',
    prefixColors: ['auto'],
    killOthersOn: ['failure', 'success'],
  },
);
result.catch(() => {
  process.exitCode = 1;
});
