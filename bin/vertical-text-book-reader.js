#!/usr/bin/env node
const { parseArgs } = require('node:util');
const { version } = require('../package.json');
const { serveWebBuild } = require('./webServer');

/** Fixed, because the browser keeps its books under the address, port included. */
const DEFAULT_PORT = '8417';

const USAGE = `Usage: vertical-text-book-reader [--port N]

Serves the reader on this machine, at http://127.0.0.1:${DEFAULT_PORT}.

  --port N    Use another port. The browser keeps a separate Library for each.
  --version   Print the version.
  --help      Print this.`;

function readOptions() {
  const options = {
    port: { type: 'string', default: DEFAULT_PORT },
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean' },
  };
  try {
    const { values } = parseArgs({ options });
    if (/^\d+$/.test(values.port) && Number(values.port) <= 65535) return values;
    throw new Error(`--port takes a number from 0 to 65535, not "${values.port}".`);
  } catch (error) {
    throw new Error(`${error.message}\n\n${USAGE}`);
  }
}

function explain(error) {
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use. If the reader is not already running there, choose another with --port.`;
  }
  if (error.code === 'EACCES') return `Port ${error.port} needs more privileges. Choose another with --port.`;
  return error.message;
}

async function main() {
  const options = readOptions();
  if (options.help) return USAGE;
  if (options.version) return version;
  const { url } = await serveWebBuild({ port: Number(options.port) });
  return `Open ${url} in a browser. Ctrl+C stops the server.`;
}

main().then(console.log, (error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
