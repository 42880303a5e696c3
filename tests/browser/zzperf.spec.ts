import { expect, test, MARA } from "./phone";
test("perf", async ({ phone, page, context }) => {
  const G = ["Mara", "Omar", "Lena", "Nate", "Priya", "Tom", "Ana", "Mohammed", "Nina", "Oscar"],
    F = ["Quill", "Reyes", "Okafor", "Smith", "Novak", "Marsh", "Chen"];
  const contacts = Array.from({ length: 5000 }, (_, i) => ({
    givenName: G[i % 10],
    familyName: F[i % 7] + i.toString(36),
    phones: [`+1 20${2 + (i % 7)} 555 ${String(i).padStart(4, "0")}`],
  }));
  await phone.start({ contacts });
  await phone.dial("6");
  await expect(page.getByRole("button", { name: /^Ring/ }).first()).toBeVisible({ timeout: 60000 });
  await page.waitForTimeout(8000);
  await page.reload();
  await page.waitForTimeout(5000);
  const cdp = await context.newCDPSession(page);
  await cdp.send("Emulation.setCPUThrottlingRate", { rate: 4 });
  await page.evaluate(() => {
    window.T = [];
    addEventListener(
      "pointerup",
      (e) => {
        const t = performance.now();
        const i = document.querySelector('[aria-label="Phone number"]');
        const v = i?.value;
        const f = () =>
          requestAnimationFrame(() => {
            if (i.value === v) return f();
            const c = new MessageChannel();
            c.port1.onmessage = () => T.push(Math.round(performance.now() - t));
            c.port2.postMessage(0);
          });
        if (i && !window.stop_) f();
      },
      true,
    );
  });
  const box = {};
  for (const k of "0123456789")
    box[k] = await page.getByRole("button", { name: new RegExp(`^${k}(\\W|$)`) }).boundingBox();
  for (const s of ["6272784", "2025550143", "6627739"]) {
    for (const k of s) {
      await page.mouse.click(box[k].x + 50, box[k].y + 30, { delay: 70 });
      await page.waitForTimeout(180);
    }
    await page.getByRole("textbox", { name: "Phone number" }).fill("");
    await page.waitForTimeout(400);
  }
  const T = await page.evaluate(() => ((window.stop_ = true), T));
  console.log("keys", T.join(" "), "median", [...T].sort((a, b) => a - b)[T.length >> 1]);
  const R = [];
  if (process.env.PROF) {
    await cdp.send("Profiler.enable");
    await cdp.send("Profiler.start");
  }
  for (let i = 0; i < 7; i++) {
    R.push(
      await page.evaluate(async () => {
        const t = performance.now();
        simulator.ring({ number: "+12025550007" });
        const s = performance.now() - t;
        do await new Promise(requestAnimationFrame);
        while (!document.querySelector('[aria-label="Answer"]'));
        await new Promise((r) => {
          const c = new MessageChannel();
          c.port1.onmessage = r;
          c.port2.postMessage(0);
        });
        return Math.round(performance.now() - t) + "(" + Math.round(s) + ")";
      }),
    );
    await page.waitForTimeout(500);
    await phone.simulator.remoteHangUp();
    await page.waitForTimeout(3000);
  }
  console.log("ring", R.join(" "));
});
