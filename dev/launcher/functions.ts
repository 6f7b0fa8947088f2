import { context, type Plugin } from 'esbuild';
import { CODEBASES, prepareCodebase } from '@/admin/release/function-bundles';
import { chooseAdapter } from '@/dev/choose-adapter';
import settings from '@/dev/emulator.settings.json';
import { REGION } from '@/dev/project';
import { onStop } from './processes';

const standIns: Plugin = {
  name: 'stand-ins',
  setup: (build) =>
    build.onResolve({ filter: /^@\/adapters\// }, ({ path, importer }) => {
      const chosen = chooseAdapter(path, importer, 'node');
      return chosen === path ? null : { path: `${chosen}.ts` };
    }),
};

/** Bundles the functions under `folder`, and again whenever their source changes. */
export async function watchFunctions(folder: string) {
  const target = { region: REGION, environmentIds: settings.environments };
  for (const codebase of CODEBASES) {
    const entry = codebase.name === 'core' ? 'dev/emulated-functions.ts' : codebase.entry;
    const bundler = await context({
      ...(await prepareCodebase({ ...codebase, entry }, folder, target)),
      plugins: [standIns],
    });
    onStop(() => bundler.dispose());
    await bundler.rebuild();
    await bundler.watch();
  }
}
