const Metro = require('metro');

/** Not Metro's usual 8081, so that it can run beside the bundler for a phone. */
const port = Number(process.env.PORT ?? 8080);

async function serve() {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
    port,
  });
  await Metro.runServer(config, {host: 'localhost'});
  console.log(`Parchi is at http://localhost:${port}`);
}

serve();
