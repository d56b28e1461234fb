body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  margin: 0;
  padding: 20px;
  background: #ddd0bc;
  color: #2b211a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.phone-frame {
  position: sticky;
  top: min(20px, 100vh - 884px);
  padding: 10px;
  border-radius: 56px;
  background: #0d0a08;
  box-shadow:
    0 0 0 2px #5c5249,
    0 24px 48px #2b211a59;
}

#phone {
  display: block;
  border: 0;
  border-radius: 46px;
  background: #16110d;
}

.phone-frame:has([width='320']) {
  border-radius: 24px;
}

#phone[width='320'] {
  border-radius: 14px;
}

@media (width < 900px) {
  .phone-frame {
    position: static;
  }
}
