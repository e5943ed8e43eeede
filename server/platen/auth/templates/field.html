{# A labelled, required input with its error. Further keyword arguments become attributes. #}
{% macro field(name, label, error) %}
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}"{{ kwargs | xmlattr }} required autofocus
    {%- if error %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
  {% if error %}
    <p id="{{ name }}-error" class="error" role="alert">
      <svg viewBox="0 0 16 16" aria-hidden="true"><circle cx="8" cy="8" r="6.5"/><path d="M8 4.8v3.7M8 11.2v.01"/></svg>
      {{ error.message }}
    </p>
  {% endif %}
{% endmacro %}
