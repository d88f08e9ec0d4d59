/** Who the records name for what was done with the `sfr` command. */
export const COMMAND_LINE_ACTOR = 'sfr command';
