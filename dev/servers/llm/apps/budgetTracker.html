<!doctype html>
<html lang="en">
  <head>
    <title>Budget Tracker</title>
    <style>
      .total {
        flex: 1 1 6rem;
        padding: 10px 14px;
        border-radius: 12px;
        background: var(--inset);
      }
      #form input {
        flex: 1 1 6rem;
      }
      .amount {
        white-space: nowrap;
        font-variant-numeric: tabular-nums;
      }
      #entries .row {
        flex-wrap: wrap;
        justify-content: space-between;
        gap: 4px;
      }
      #entries .grow {
        flex-basis: 6rem;
      }
      #breakdown progress {
        margin-top: 4px;
      }
    </style>
  </head>
  <body>
    <main class="stack">
      <section class="hero stack">
        <div>
          <h1 class="muted">Balance</h1>
          <p class="figure" id="balance"></p>
        </div>
        <div class="wrap">
          <div class="total">
            <p class="muted">Money in</p>
            <strong id="income"></strong>
          </div>
          <div class="total">
            <p class="muted">Money out</p>
            <strong id="spending"></strong>
          </div>
        </div>
      </section>
      <form class="card stack" id="form">
        <div class="wrap" id="categories" role="group" aria-label="Category"></div>
        <div class="wrap">
          <input
            id="amount"
            aria-label="Amount"
            placeholder="Amount"
            inputmode="decimal"
            autocomplete="off"
          />
          <input id="note" aria-label="Note" placeholder="Note" maxlength="60" autocomplete="off" />
        </div>
        <p class="muted danger" id="error" role="alert" hidden>Enter an amount, such as 12.50.</p>
        <button class="primary" id="add"></button>
      </form>
      <div class="empty" id="empty">
        <h2>No entries yet</h2>
        <p>Add what you earn and spend to see where it goes.</p>
      </div>
      <section class="card stack" id="breakdownCard">
        <h2>Where it went</h2>
        <div class="stack" id="breakdown"></div>
      </section>
      <section class="card" id="entriesCard">
        <h2>Entries</h2>
        <ul class="list" id="entries"></ul>
      </section>
    </main>
    <template id="share"
      ><div>
        <div class="row"><span class="grow"></span><strong class="amount"></strong></div>
        <progress></progress></div
    ></template>
    <template id="entry"
      ><li class="row">
        <div class="grow">
          <p class="title"></p>
          <p class="muted"></p>
        </div>
        <strong class="amount"></strong><button class="ghost">✕</button>
      </li></template
    >
    <script>
      const CATEGORIES = ['Food', 'Home', 'Travel', 'Fun', 'Other', 'Income'];
      const getElement = (id) => document.getElementById(id);
      const isIncome = (entry) => entry.category === 'Income';
      const sumCents = (list) => list.reduce((sum, entry) => sum + entry.cents, 0);
      const formatCents = (cents) =>
        (cents / 100).toLocaleString(undefined, { minimumFractionDigits: 2 });
      let entries = appData.get('entries') ?? [];
      let selectedCategory = CATEGORIES[0];

      // A separator is decimal only before the last one or two digits: 1,200.50 and 1.200,5 both work.
      function parseCents(text) {
        const match = /^([\d.,]*?)(?:[.,](\d{1,2}))?$/.exec(text.replace(/[\s\p{Sc}]/gu, ''));
        if (!match) return 0;
        return Number(match[1].replace(/\D/g, '') + (match[2] ?? '').padEnd(2, '0'));
      }

      function saveEntries(nextEntries) {
        appData.set('entries', nextEntries);
        entries = nextEntries;
        renderPage();
      }

      function renderChip(category) {
        const chip = document.createElement('button');
        chip.type = 'button';
        chip.className = 'chip';
        chip.textContent = category;
        chip.onclick = () => {
          selectedCategory = category;
          renderPage();
        };
        return chip;
      }

      function renderShare({ category, cents }, totalCents) {
        const row = getElement('share').content.cloneNode(true);
        row.querySelector('span').textContent = category;
        row.querySelector('.amount').textContent = formatCents(cents);
        row.querySelector('progress').value = cents / totalCents;
        row.querySelector('progress').ariaLabel = `${category}, share of spending`;
        return row;
      }

      function renderEntry(entry) {
        const row = getElement('entry').content.cloneNode(true);
        const title = entry.note || entry.category;
        const day = new Date(entry.createdAt).toLocaleDateString(undefined, {
          day: 'numeric',
          month: 'short',
        });
        row.querySelector('.title').textContent = title;
        row.querySelector('.muted').textContent = entry.note ? `${entry.category} · ${day}` : day;
        row.querySelector('.amount').textContent =
          (isIncome(entry) ? '+' : '−') + formatCents(entry.cents);
        row.querySelector('.amount').classList.toggle('success', isIncome(entry));
        row.querySelector('button').ariaLabel = `Delete ${title}`;
        row.querySelector('button').onclick = () => {
          if (confirm(`Delete "${title}"?`)) {
            saveEntries(entries.filter((other) => other !== entry));
          }
        };
        return row;
      }

      function renderPage() {
        const expenses = entries.filter((entry) => !isIncome(entry));
        const incomeCents = sumCents(entries.filter(isIncome));
        const spendingCents = sumCents(expenses);
        const shares = CATEGORIES.map((category) => ({
          category,
          cents: sumCents(expenses.filter((entry) => entry.category === category)),
        }))
          .filter((share) => share.cents > 0)
          .sort((first, second) => second.cents - first.cents);

        getElement('balance').textContent = formatCents(incomeCents - spendingCents);
        getElement('income').textContent = formatCents(incomeCents);
        getElement('spending').textContent = formatCents(spendingCents);
        for (const chip of getElement('categories').children) {
          chip.ariaPressed = chip.textContent === selectedCategory;
        }
        getElement('add').textContent =
          selectedCategory === 'Income' ? 'Add income' : 'Add expense';
        getElement('empty').hidden = entries.length > 0;
        getElement('breakdownCard').hidden = shares.length === 0;
        getElement('breakdown').replaceChildren(
          ...shares.map((share) => renderShare(share, spendingCents)),
        );
        getElement('entriesCard').hidden = entries.length === 0;
        getElement('entries').replaceChildren(...entries.map(renderEntry));
      }

      getElement('form').onsubmit = (event) => {
        event.preventDefault();
        const cents = parseCents(getElement('amount').value);
        const isValid = Number.isSafeInteger(cents) && cents > 0;
        getElement('error').hidden = isValid;
        if (!isValid) return;

        const note = getElement('note').value.trim();
        saveEntries([
          { cents, note, category: selectedCategory, createdAt: Date.now() },
          ...entries,
        ]);
        event.target.reset();
      };
      getElement('categories').append(...CATEGORIES.map(renderChip));
      renderPage();
    </script>
  </body>
</html>
