import { runAdmin } from '@/admin/program';

/** Runs a command line in this process, under Jest, and gives what it printed. */
export async function admin(...args: string[]) {
  const spies = (['log', 'error'] as const).map((stream) => jest.spyOn(console, stream).mockImplementation());
  const code = await runAdmin(args);
  const [out, err] = spies.map((spy) => spy.mock.calls.join('\n'));
  for (const spy of spies) spy.mockRestore();
  return { code, out, err, json: args.includes('--json') ? JSON.parse(out) : undefined };
}
