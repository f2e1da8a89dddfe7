import { CANTONS, type Canton } from '@forestry/core/company/company';
import { Argument, InvalidArgumentError, type Command } from 'commander';
import { addCompany, listCompanies, setSubscription } from '../accounts/companies';
import { readRecords } from '../storage/read-records';
import { printLine, withStorage } from './command';

function cantonOption(typed: string): Canton {
  const canton = CANTONS.find((code) => code === typed.toUpperCase());
  if (!canton) throw new InvalidArgumentError(`It must be one of ${CANTONS.join(', ')}.`);
  return canton;
}

export function companyCommands(program: Command): void {
  const company = program.command('company').description('add or list companies, or set a subscription');
  company
    .command('list')
    .description("print each company's id, subscription and name")
    .action((_options: unknown, command: Command) =>
      withStorage(command, async (storage) => {
        for (const { id, active, server } of await listCompanies(storage)) {
          const [record] = await readRecords(storage.db, server.company, 'company');
          printLine(id, active ? 'active' : 'inactive', record?.name);
        }
      }),
    );
  company
    .command('add <name>')
    .description('add a company and print its id')
    .option('--canton <code>', 'the canton, for public holidays and emergency numbers', cantonOption)
    .action(async (name: string, { canton }: { canton?: Canton }, command: Command) => {
      console.log(await withStorage(command, (storage) => addCompany(storage, { name, canton }), { create: true }));
    });
  company
    .command('subscription <id>')
    .description('let the company in, or shut it out')
    .addArgument(new Argument('<state>').choices(['active', 'inactive']))
    .action((id: string, state: string, _options: unknown, command: Command) =>
      withStorage(command, (storage) => setSubscription(storage, id, state === 'active')),
    );
}
