// Prints the action items of notes given as JSON Lines on standard input. See docs/action-items.md.
import { buffer } from "node:stream/consumers";
import { extractRecord } from "./extract-record";

async function main(): Promise<void> {
  const lines = new TextDecoder().decode(await buffer(process.stdin)).split(/\r\n?|\n/);
  lines.forEach((line, index) => {
    if (!line.trim()) return;
    try {
      console.log(JSON.stringify(extractRecord(line)));
    } catch (error) {
      console.error(`Line ${index + 1}: ${error instanceof SyntaxError ? "not valid JSON" : (error as Error).message}`);
      process.exitCode = 1;
    }
  });
}

void main();
