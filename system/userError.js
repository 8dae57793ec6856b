/** A failure that the user can mend. The command line shows its message alone, without a stack. */
export class UserError extends Error {}
