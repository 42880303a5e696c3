// Runs the app's HTTPS summary service against a real server, on JSON Lines of { text } from standard input.
// usage: npm run -s try-model -- ENDPOINT MODEL [TIMEOUT_SECONDS] < notes.jsonl
import { text as readAll } from "node:stream/consumers";

import type { fetch as expoFetch } from "expo/fetch";

import { faithfulPart } from "@/lib/summary/faithful";
import { serverRules } from "@/lib/summary/server";
import { createHttpsSummaryServices } from "@/lib/summary/summary.device";
import { supportedItems } from "@/lib/summary/support";
import { Unreachable } from "@/lib/summary/types";

async function main() {
  const [endpoint = "", model = "", seconds = "20"] = process.argv.slice(2);
  const server = serverRules.safeParse({ endpoint, model });
  if (!server.success) throw new Error(server.error.issues[0]?.message);
  const timeout = Number(seconds) * 1000;
  if (!(timeout > 0)) throw new Error("Give the timeout as a number of seconds.");
  const service = createHttpsSummaryServices(fetch as unknown as typeof expoFetch, timeout)(
    server.data,
    process.env.SUMMARY_KEY ?? null,
  );
  const lines = (await readAll(process.stdin)).split("\n").filter((line) => line.trim());
  const totals = { valid: 0, invalid: 0, unanswered: 0, items: 0, kept: 0, corrected: 0 };

  for (const line of lines) {
    const { text } = JSON.parse(line) as { text: string };
    const request = {
      contactName: null,
      direction: "out" as const,
      durationSec: 120,
      noteText: text,
      templateKeys: [],
    };
    const reply = await service.summarise(request).catch((error: Error) => {
      totals[error instanceof Unreachable ? "unanswered" : "invalid"]++;
      console.log(JSON.stringify({ text, failed: error.message }));
    });
    if (!reply) continue;
    const kept = supportedItems(reply.actionItems, { text, templates: [], createdAt: new Date() }, null);
    const { summary, takeaways } = faithfulPart(reply, request);
    console.log(
      JSON.stringify({ text, ...reply, shown: { summary, takeaways }, kept: kept.map(({ title }) => title) }),
    );
    totals.corrected += Number(summary !== reply.summary || takeaways.length < reply.takeaways.length);
    totals.valid++;
    totals.items += reply.actionItems.length;
    totals.kept += kept.length;
  }
  const { valid, invalid, unanswered, items, kept, corrected } = totals;
  console.log(
    `${lines.length} notes: ${valid} valid replies, ${invalid} invalid, ${unanswered} timed out or unreached`,
  );
  console.log(`items dropped: ${items - kept} of ${items}`);
  console.log(`replies with a sentence or takeaway left out: ${corrected} of ${valid}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
