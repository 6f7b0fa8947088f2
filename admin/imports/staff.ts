import { compact, omit } from 'es-toolkit';
import { refuse } from '@/admin/cli/output';
import { emailAddress, oneOf, yesOrNo } from '@/admin/table/cells';
import { onlyOnce } from '@/admin/table/table';
import { counted } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import { countCharacters } from '@/domain/records/fields';
import type { Role } from '@/domain/records/organisation';
import type { Importer } from './importer';

const HEADINGS = {
  email: 'work email, email, email address, work email address',
  name: 'name, full name, display name, staff name, employee name, staff member, employee',
  firstName: 'first name, given name, forename, first',
  lastName: 'last name, family name, surname, last',
  role: 'role, job title, position',
  canAssign: 'can assign, can assign beds, assigns beds',
  active: 'active, status, employment status',
};

export interface Recruit {
  row: number;
  email: string;
  displayName: string;
  role?: Role;
  canAssign?: boolean;
}

const roleNamed = oneOf(
  [
    ['worker', 'worker, outreach worker, street outreach worker, outreach, field worker, case worker, case manager'],
    ['coordinator', 'coordinator, placement coordinator'],
  ],
  'is neither worker nor coordinator',
);
const mayAssign = yesOrNo('x');
const isEmployed = yesOrNo('active, current, employed', 'inactive, left, former, terminated, disabled, suspended');

export const importer: Importer<keyof typeof HEADINGS, Recruit> = {
  headings: HEADINGS,
  required: [['email'], ['name', 'firstName']],

  read(table) {
    const requireNew = onlyOnce();
    return table.collect((row) => {
      if (row.read('active', isEmployed) === false) {
        table.notes.add(
          `Row ${row.number} is not active, and is left out. Use disable to end access that was given before.`,
        );
        return undefined;
      }
      const email = row.read('email', emailAddress) ?? row.missing('email');
      const [name, surname] = [row.text('name') ?? row.text('firstName') ?? row.missing('name'), row.text('lastName')];
      const displayName = compact([name, surname && !` ${name} `.includes(` ${surname} `) && surname]).join(' ');
      if (countCharacters(displayName) > LIMITS.name) refuse(`A name has at most ${LIMITS.name} characters`);
      requireNew(email, row.number, email);
      return {
        row: row.number,
        email,
        displayName,
        role: row.read('role', roleNamed),
        canAssign: row.read('canAssign', mayAssign),
      };
    });
  },

  toJson: (recruit) => omit(recruit, ['row']),
  toLine: ({ displayName, email, role = '', canAssign }) => [displayName, email, role, canAssign ? 'assigns beds' : ''],
  summarise: (items) => counted(items.length, 'staff member'),
  store: async (...args) => (await import('@/admin/staff/enrol')).enrol(...args),
};
