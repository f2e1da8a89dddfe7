import type { Command } from 'commander';

export function timesheetCommand(_program: Command): void {}
