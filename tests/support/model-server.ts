import { once } from "node:events";
import { createServer } from "node:http";

export const GOOD_REPLY = {
  summary: "Mara wants a lower price.",
  takeaways: ["The budget is tight"],
  actionItems: ["Send the revised quote"],
};

export const completion = (content, choice = {}) => ({
  choices: [{ finish_reason: "stop", message: { content }, ...choice }],
});

export const answerWith =
  (body, status = 200) =>
  (response) => {
    response.writeHead(status, { "Content-Type": "application/json" });
    response.end(typeof body === "string" ? body : JSON.stringify(body));
  };

export const replyWith = (reply) => answerWith(completion(JSON.stringify({ ...GOOD_REPLY, ...reply })));

/** A chat-completions server on loopback. Set `answer` to change how it responds. */
export async function startModelServer() {
  const server = createServer(async (request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Allow-Headers", "Content-Type, Authorization");
    if (request.method === "OPTIONS") return response.end();
    const body = JSON.parse(Buffer.concat(await request.toArray()).toString());
    model.requests.push({
      url: request.url,
      headers: request.headers,
      body,
      fields: JSON.parse(body.messages[1].content),
    });
    model.answer(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const model = {
    endpoint: `http://127.0.0.1:${server.address().port}/v1/chat/completions`,
    requests: [],
    answer: replyWith({}),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
  return model;
}
