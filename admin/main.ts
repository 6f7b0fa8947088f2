import { runAdmin } from './program';

// Firebase's connections would keep the process alive. The empty write lets a pipe drain first.
void runAdmin(process.argv.slice(2)).then((code) => process.stdout.write('', () => process.exit(code)));
