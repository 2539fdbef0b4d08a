.cover {
  display: flex;
  flex: none;
  height: auto;
  border-radius: 10px;
  object-fit: cover;
}

.icon {
  width: clamp(20px, 14%, 44px);
  height: auto;
}
