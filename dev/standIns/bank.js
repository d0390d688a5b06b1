import express from 'express';

import { html, page } from '../desk/page.js';

/** The page where the stand-in bank asks a card's owner to approve a payment. */
export const bankRoutes = (cards) =>
  express
    .Router()
    .get('/dev/bank/:reference', (_request, response) => {
      const question = html`<form method="post">
        <p>Solferd asks to charge your card.</p>
        <button name="answer" value="approve">Approve</button>
        <button name="answer" value="decline">Decline</button>
      </form>`;
      response.send(page('Test bank', question));
    })
    .post('/dev/bank/:reference', express.urlencoded(), ({ params, body }, response) => {
      const outcome = cards.answerBank(params.reference, body.answer === 'approve');
      const result = outcome?.status === 'succeeded' ? 'approved' : 'not made';
      response.send(page('Test bank', html`<p>The payment was ${result}. Go back to Solferd.</p>`));
    });
