// Keeps a live page current. A reload with no signal would swap the last
// position for an error page, and any reload would drop the reader's selection,
// so only the parts that changed are replaced.

const FIRST_WAIT_MS = 1000;
const LINK_IS_DEAD = [404, 410];
const everyMs = Number(document.currentScript.dataset.everyMs);

function showChanges(markup) {
  const fresh = new DOMParser().parseFromString(markup, 'text/html');
  for (const part of document.querySelectorAll('main > [id]')) {
    const next = fresh.getElementById(part.id);
    if (!next.isEqualNode(part)) part.replaceWith(next);
  }
  document.title = fresh.title;
}

async function refresh() {
  try {
    const signal = AbortSignal.timeout?.(4 * everyMs);
    const answer = await fetch('?refresh', { signal });
    if (LINK_IS_DEAD.includes(answer.status)) return location.reload();
    if (!answer.ok) throw new Error(answer.statusText);
    showChanges(await answer.text());
  } catch {
    document.getElementById('offline').hidden = false;
  }
  setTimeout(refresh, everyMs);
}

setTimeout(refresh, FIRST_WAIT_MS);
