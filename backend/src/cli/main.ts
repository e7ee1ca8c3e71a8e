import { Command } from "commander";
import { isNoRoom } from "../noRoom";
import { VERSION } from "../packageFiles";
import { OperatorError } from "../settings";
import type { Flags } from "./publish";

const ALL_PROBLEMS = "list up to 500 problems of each kind, not only the first few";

const program = new Command("game-guide-reader")
  .description("Publishes game guides, and serves their API and website.")
  .version(VERSION)
  .showHelpAfterError();

// Each command loads its own code, so that none waits for another's libraries.
program
  .command("serve")
  .description("serve the API and the website")
  .option("--demo", "publish the samples, print sign-in codes and accept pretend purchases")
  .option("--no-samples", "with --demo, leave the samples out")
  .action(async (options: { demo?: boolean; samples: boolean }) =>
    (await import("./serve")).serve(options),
  );

program
  .command("staff")
  .description("make an account a reviewer")
  .argument("<e-mail>")
  .option("--remove", "make it an ordinary account again")
  .action(async (email: string, options: { remove?: boolean }) =>
    (await import("./staff")).staff(email, options),
  );

program
  .command("backup")
  .description("copy the embedded database and media to a new folder, .tar or .tar.gz file")
  .argument("<file-or-folder>")
  .action(async (destination: string) => (await import("./backup")).backup(destination));

program
  .command("new")
  .description("write a small guide to start from")
  .argument("<folder>", "a new or empty folder")
  .action(async (folder: string) => (await import("./newGuide")).newGuide(folder));

program
  .command("preview")
  .description("show a guide folder in the app as you edit it, without publishing anything")
  .argument("<folder>", "a folder that holds a guide.yaml")
  .option("--all", ALL_PROBLEMS)
  .action(async (folder: string, options: Flags) =>
    (await import("./preview")).preview(folder, options),
  );

program
  .command("publish")
  .description("check guide folders and publish them; a running server shows them at once")
  .argument("<folder...>", "folders that hold a guide.yaml")
  .option("--force", "read a folder even if no file changed, which restores missing pictures")
  .option("--all", ALL_PROBLEMS)
  .action(async (folders: string[], options: Flags) =>
    (await import("./publish")).publish(folders, options),
  );

program
  .command("check")
  .description("check guide folders and list what would change, without writing")
  .argument("<folder...>", "folders that hold a guide.yaml")
  .option("--all", ALL_PROBLEMS)
  .action(async (folders: string[], options: Flags) =>
    (await import("./publish")).check(folders, options),
  );

program
  .command("unpublish")
  .description("hide a game, and keep every player's progress in it")
  .argument("<id>", "the game's id")
  .action(async (id: string) => (await import("./publish")).unpublish(id));

program
  .command("prune")
  .description("delete the pictures and tiles that no guide uses")
  .option("--dry-run", "say how much it would free, and delete nothing")
  .action(async (options: { dryRun?: boolean }) => (await import("./prune")).prune(options));

try {
  await program.parseAsync();
} catch (error) {
  if (isNoRoom(error)) {
    console.error(
      `The disk is full (${error.message.split("\n")[0]}). Free some space and try again.`,
    );
  } else if (error instanceof OperatorError) console.error(error.message);
  else throw error;
  process.exitCode = 1;
}
