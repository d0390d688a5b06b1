export const drawPoster = () =>
  '<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="720"><path d="M0 0h1080v720H0z" fill="#9fd8ee"/><circle cx="700" cy="220" r="80" fill="#fff3c4"/><path d="M0 380h1080v340H0z" fill="#1f9bbd"/></svg>';
