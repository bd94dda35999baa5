#!/usr/bin/env node
import { program } from './cli/program';
import { complain } from './cli/terminal';

try {
  await program.parseAsync();
} catch (error) {
  complain(error);
  process.exit(1);
}
