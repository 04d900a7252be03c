.keys {
  position: relative;
  display: flex;
  justify-content: space-evenly;
}

.key {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 50%;
}

.picture {
  position: relative;
  flex: 1;
  overflow: hidden;
  border-radius: 14px;
}

.caption {
  overflow: hidden;
  max-width: 100%;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.contact {
  display: flex;
  align-items: center;
  gap: 4px;
}

.contact strong {
  flex: 1;
  overflow-wrap: anywhere;
}
