<!doctype html>
<html lang="en">
  <head>
    <title>Space Quiz</title>
    <style>
      .hero h1 {
        min-height: 4em;
        font-size: 1.5rem;
      }
      .option {
        min-height: 60px;
        padding: 12px 18px;
        border: 2px solid transparent;
        border-radius: 16px;
        background: var(--surface);
        font-weight: 500;
        text-align: left;
      }
      .option.success,
      .option.danger {
        border-color: currentColor;
        opacity: 1;
      }
      #result .hero {
        padding: 48px 20px;
        text-align: center;
      }
      #score {
        font-size: min(4rem, 25vw);
      }
    </style>
  </head>
  <body>
    <main>
      <div class="stack" id="round">
        <section class="hero stack">
          <div class="row muted">
            <span class="grow" id="position"></span><span id="points"></span>
          </div>
          <h1 id="question"></h1>
          <progress id="progress" aria-labelledby="position"></progress>
        </section>
        <div class="stack" id="options"></div>
        <div class="card stack" id="feedback" role="status">
          <div>
            <h2 id="verdict"></h2>
            <p class="muted" id="fact"></p>
          </div>
          <button class="primary" id="next">Continue</button>
        </div>
      </div>
      <div class="stack" id="result" hidden>
        <section class="hero stack">
          <h2>Your score</h2>
          <p class="figure" id="score"></p>
          <p id="best"></p>
        </section>
        <button class="primary" id="restart">Play again</button>
      </div>
    </main>
    <script>
      const QUESTIONS = [
        {
          text: 'Which planet is closest to the Sun?',
          answer: 'Mercury',
          others: ['Venus', 'Mars', 'Earth'],
          fact: 'A year on Mercury lasts 88 Earth days.',
        },
        {
          text: 'Which planet is the largest?',
          answer: 'Jupiter',
          others: ['Saturn', 'Neptune', 'Uranus'],
          fact: 'Jupiter is about 11 times as wide as Earth.',
        },
        {
          text: 'Which planet is the hottest?',
          answer: 'Venus',
          others: ['Mercury', 'Mars', 'Jupiter'],
          fact: 'Its thick atmosphere keeps Venus at about 465 °C.',
        },
        {
          text: 'Who was the first person in space?',
          answer: 'Yuri Gagarin',
          others: ['Neil Armstrong', 'Sally Ride', 'John Glenn'],
          fact: 'He circled Earth on 12 April 1961.',
        },
        {
          text: 'How long does sunlight take to reach Earth?',
          answer: 'About 8 minutes',
          others: ['About 8 seconds', 'About 8 hours', 'About 8 days'],
          fact: 'It travels about 150 million kilometres.',
        },
        {
          text: 'Which planet does the moon Titan orbit?',
          answer: 'Saturn',
          others: ['Jupiter', 'Mars', 'Neptune'],
          fact: 'Titan has lakes of liquid methane.',
        },
      ];
      const getElement = (id) => document.getElementById(id);
      let questions, questionIndex, correctCount;

      function shuffleItems(items) {
        return items
          .map((item) => ({ item, rank: Math.random() }))
          .sort((first, second) => first.rank - second.rank)
          .map(({ item }) => item);
      }

      function startRound() {
        questions = shuffleItems(QUESTIONS);
        questionIndex = 0;
        correctCount = 0;
        getElement('round').hidden = false;
        getElement('result').hidden = true;
        renderQuestion();
      }

      function renderOption(option) {
        const button = document.createElement('button');
        button.className = 'option';
        button.textContent = option;
        button.onclick = () => chooseOption(option);
        return button;
      }

      function renderQuestion() {
        const { text, answer, others } = questions[questionIndex];
        getElement('position').textContent = `Question ${questionIndex + 1} of ${questions.length}`;
        getElement('points').textContent = `${correctCount} correct`;
        getElement('question').textContent = text;
        getElement('progress').value = (questionIndex + 1) / questions.length;
        getElement('options').replaceChildren(
          ...shuffleItems([answer, ...others]).map(renderOption),
        );
        getElement('feedback').hidden = true;
        scrollTo(0, 0);
      }

      function chooseOption(option) {
        const { answer, fact } = questions[questionIndex];
        if (option === answer) correctCount += 1;
        for (const button of getElement('options').children) {
          button.disabled = true;
          button.classList.toggle('success', button.textContent === answer);
          button.classList.toggle('danger', button.textContent === option && option !== answer);
        }
        getElement('points').textContent = `${correctCount} correct`;
        getElement('verdict').textContent =
          option === answer ? 'Correct!' : `The answer: ${answer}`;
        getElement('fact').textContent = fact;
        getElement('feedback').hidden = false;
        getElement('next').focus();
      }

      function finishRound() {
        const bestScore = Math.max(correctCount, Number(localStorage.getItem('bestScore')));
        localStorage.setItem('bestScore', bestScore);
        getElement('score').textContent = `${correctCount}/${questions.length}`;
        getElement('best').textContent = `Best so far: ${bestScore}`;
        getElement('round').hidden = true;
        getElement('result').hidden = false;
      }

      getElement('next').onclick = () => {
        questionIndex += 1;
        if (questionIndex < questions.length) renderQuestion();
        else finishRound();
      };
      getElement('restart').onclick = startRound;
      startRound();
    </script>
  </body>
</html>
