// Each file in native/ stands in for native code that Jest cannot run.
for (const name of require('node:fs').readdirSync(`${__dirname}/native`)) require(`./native/${name}`);
