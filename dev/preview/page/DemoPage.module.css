.page {
  display: grid;
  flex: 1;
  grid-template:
    'people phone watches' max-content / minmax(270px, 360px)
    auto minmax(440px, 520px);
  place-content: start center;
  align-items: start;
  gap: 14px 28px;
  padding: 20px;
  overflow-y: auto;
  background:
    radial-gradient(60% 70% at 100% 0, #c5e3f8, transparent),
    radial-gradient(50% 70% at 0 10%, #d5f1e8, transparent), #f1f5f9;
  color: var(--ink);
  font: 13px/1.4 var(--regular);
}

.people,
.watches {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
}

.people {
  grid-area: people;
}

.watches {
  grid-area: watches;
}

.masthead {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  color: var(--muted);
}

.masthead h1 {
  color: var(--navy);
  font: 24px/1.2 var(--semibold);
}

.phone {
  position: sticky;
  top: 0;
  grid-area: phone;
  width: 390px;
  height: clamp(568px, 100vh - 60px, 844px);
  border: 10px solid var(--night);
  border-radius: 54px;
  background: #f8fafc;
  box-shadow:
    0 0 0 2px #475569,
    0 24px 48px rgb(13 76 146 / 25%);
}

.refusal {
  position: fixed;
  right: 24px;
  bottom: 24px;
  max-width: 360px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--danger);
  color: white;
}

@media (width < 1230px) {
  .page {
    grid-template: 'phone people' max-content 'phone watches' max-content / auto minmax(
        0,
        520px
      );
  }
}
