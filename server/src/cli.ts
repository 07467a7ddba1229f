/** The provider's command line. Each file in `cli/` adds one group of commands. */
import { Command } from 'commander';
import { addArchiveCommands } from './cli/archive-commands';
import { addCashboxCommands } from './cli/cashbox-commands';
import { addOrganisationCommands } from './cli/organisation-commands';
import { addShopCommands } from './cli/shop-commands';
import { exitWithError } from './startup-error';

const program = new Command('npm run admin --')
  .description('Administers Foyer. Secrets are read from a hidden prompt or from stdin.')
  .showHelpAfterError('Add --help for the options.');

addOrganisationCommands(program);
addShopCommands(program);
addCashboxCommands(program);
addArchiveCommands(program);

program.parseAsync().catch(exitWithError);
