// Runs the app's HTTPS summary service against a real server, on JSON Lines of { text } from standard input.
// usage: npm run -s try-model -- ENDPOINT MODEL < notes.jsonl
import { text as readAll } from "node:stream/consumers";

import { serverRules } from "@/lib/summary/server";
import { createHttpsSummaryService } from "@/lib/summary/summary.device";
import { supportedItems } from "@/lib/summary/support";

async function main() {
  const [endpoint = "", model = ""] = process.argv.slice(2);
  const server = serverRules.safeParse({ endpoint, model });
  if (!server.success) throw new Error(server.error.issues[0]?.message);
  const service = createHttpsSummaryService(server.data, process.env.SUMMARY_KEY ?? null);
  const lines = (await readAll(process.stdin)).split("\n").filter((line) => line.trim());
  const totals = { valid: 0, items: 0, kept: 0 };

  for (const line of lines) {
    const { text } = JSON.parse(line) as { text: string };
    const request = {
      contactName: null,
      direction: "out" as const,
      durationSec: 120,
      noteText: text,
      templateKeys: [],
    };
    const reply = await service
      .summarise(request)
      .catch((error: Error) => console.log(JSON.stringify({ text, failed: error.message })));
    if (!reply) continue;
    const kept = supportedItems(reply.actionItems, { text, templates: [], createdAt: new Date() }, null);
    console.log(JSON.stringify({ text, ...reply, kept: kept.map(({ title }) => title) }));
    totals.valid++;
    totals.items += reply.actionItems.length;
    totals.kept += kept.length;
  }
  console.log(
    `valid replies: ${totals.valid} of ${lines.length}; items dropped: ${totals.items - totals.kept} of ${totals.items}`,
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
