<!doctype html>
<html lang="en">
  <head>
    <title>Habit Tracker</title>
    <style>
      #name {
        flex: 1 1 7rem;
      }
      .habit label {
        min-height: 48px;
        font-weight: 600;
      }
      .habit .muted {
        display: block;
        font-weight: 400;
      }
      .week {
        display: grid;
        grid-template-columns: repeat(7, 1fr);
        margin: 4px -8px 0;
      }
      .week button {
        min-width: 0;
        padding: 4px 0;
        font-size: min(0.75rem, 5vw);
        font-weight: 500;
      }
      .week button::after {
        content: '';
        display: block;
        height: 10px;
        margin: 4px 4px 0;
        border-radius: 5px;
        background: var(--border);
      }
      .week button[aria-pressed='true']::after {
        background: var(--accent);
      }
      .week button:last-child {
        color: var(--accent-text);
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <main class="stack">
      <section class="hero stack">
        <p class="muted" id="date"></p>
        <h1 id="summary"></h1>
        <progress id="progress" aria-labelledby="summary"></progress>
      </section>
      <form class="card wrap" id="form">
        <input
          id="name"
          aria-label="New habit"
          placeholder="New habit"
          maxlength="60"
          autocomplete="off"
          required
        />
        <button class="primary">Add</button>
      </form>
      <div class="empty" id="empty">
        <h2>No habits yet</h2>
        <p>Add something small that you want to do every day.</p>
      </div>
      <div class="stack" id="habits"></div>
    </main>
    <template id="habit">
      <article class="card habit">
        <div class="row">
          <label class="row grow"
            ><input type="checkbox" /><span
              ><span class="name"></span><span class="muted"></span></span
          ></label>
          <button class="ghost delete">✕</button>
        </div>
        <div class="week"></div>
      </article>
    </template>
    <script>
      const getElement = (id) => document.getElementById(id);
      let habits = appData.get('habits') ?? [];

      function getPastDate(daysAgo) {
        const date = new Date();
        date.setDate(date.getDate() - daysAgo);
        return date;
      }

      function getDayKey(daysAgo) {
        const date = getPastDate(daysAgo);
        return `${date.getFullYear()}-${date.getMonth() + 1}-${date.getDate()}`;
      }

      const isDone = (habit, daysAgo) => habit.days.includes(getDayKey(daysAgo));

      function countStreak(habit) {
        const firstDay = isDone(habit, 0) ? 0 : 1;
        let streak = 0;
        while (isDone(habit, firstDay + streak)) streak += 1;
        return streak;
      }

      function saveHabits(nextHabits) {
        appData.set('habits', nextHabits);
        habits = nextHabits;

        // Rendering replaces the cards, which would send a screen reader back to the top.
        const focusedId = document.activeElement.id;
        renderPage();
        getElement(focusedId)?.focus({ preventScroll: true });
      }

      function toggleDay(habit, daysAgo) {
        const dayKey = getDayKey(daysAgo);
        const days = isDone(habit, daysAgo)
          ? habit.days.filter((day) => day !== dayKey)
          : [...habit.days, dayKey];
        saveHabits(habits.map((other) => (other === habit ? { ...habit, days } : other)));
      }

      function renderDay(habit, daysAgo) {
        const date = getPastDate(daysAgo);
        const button = document.createElement('button');
        button.id = `day-${habits.indexOf(habit)}-${daysAgo}`;
        button.className = 'ghost';
        button.textContent = date.toLocaleDateString(undefined, { weekday: 'short' });
        button.ariaLabel = `${habit.name}, ${date.toLocaleDateString(undefined, { weekday: 'long' })}`;
        button.ariaPressed = isDone(habit, daysAgo);
        button.onclick = () => toggleDay(habit, daysAgo);
        return button;
      }

      function renderHabit(habit) {
        const card = getElement('habit').content.cloneNode(true);
        const streak = countStreak(habit);
        card.querySelector('.name').textContent = habit.name;
        card.querySelector('.muted').textContent = streak
          ? `${streak}-day streak`
          : 'Start a streak today';
        card
          .querySelector('.week')
          .append(...[6, 5, 4, 3, 2, 1, 0].map((daysAgo) => renderDay(habit, daysAgo)));

        const checkbox = card.querySelector('input');
        checkbox.id = `today-${habits.indexOf(habit)}`;
        checkbox.checked = isDone(habit, 0);
        checkbox.onchange = () => toggleDay(habit, 0);

        const deleteButton = card.querySelector('.delete');
        deleteButton.ariaLabel = `Delete ${habit.name}`;
        deleteButton.onclick = () => {
          if (confirm(`Delete "${habit.name}" and its history?`)) {
            saveHabits(habits.filter((other) => other !== habit));
          }
        };
        return card;
      }

      function renderPage() {
        const doneCount = habits.filter((habit) => isDone(habit, 0)).length;
        getElement('date').textContent = new Date().toLocaleDateString(undefined, {
          weekday: 'long',
          day: 'numeric',
          month: 'long',
        });
        getElement('summary').textContent = habits.length
          ? `${doneCount} of ${habits.length} done today`
          : 'A fresh start';
        getElement('progress').value = habits.length ? doneCount / habits.length : 0;
        getElement('empty').hidden = habits.length > 0;
        getElement('habits').replaceChildren(...habits.map(renderHabit));
      }

      getElement('form').onsubmit = (event) => {
        event.preventDefault();
        const name = getElement('name').value.trim();
        if (name) saveHabits([...habits, { name, days: [] }]);
        event.target.reset();
      };
      document.addEventListener('visibilitychange', renderPage);
      renderPage();
    </script>
  </body>
</html>
